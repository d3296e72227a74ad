export default () => ({
  namingARecord: {
    'GET /points/:entryId': [({ grant }) => [grant.id]],
  },
  onTheCaller: {
    'GET /rewards': [],
    'GET /rewards/outlook': [],
    'GET /rewards/tier-changes': [],
    'GET /rewards/way-up': [],
    'GET /rewards/gains': [],
    'GET /rewards/buy-again': [],
    'POST /rewards/seen': [null, { tier: 'guard' }],
    'GET /notifications': [],
    'POST /notifications/read': [null, { upToSeq: 1_000_000 }],
  },
});
