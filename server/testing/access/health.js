export default () => ({
  open: ['GET /health', 'GET /ready', 'HEAD /health', 'HEAD /ready'],
});
