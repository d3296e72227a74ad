export default () => ({
  open: ['POST /auth/email', 'POST /auth/otp/request', 'POST /auth/otp/verify'],
  onTheCaller: {
    'GET /me': [],
    'PATCH /me': [null, { name: 'Caller' }],
    'GET /me/deletion': [],
    'POST /me/phone': [null, { phone: '+971509999999', code: '123456' }],
    'POST /me/email': [null, { email: 'caller@example.com', code: '123456' }],
    'POST /me/referral': [null, { referralCode: 'NOBODY' }],
    'POST /me/switch': [null, { phone: '+971509999999', code: '123456' }],
    'DELETE /me/email': [],
    'POST /auth/sign-out-others': [],
    'DELETE /me': [],
    'POST /auth/sign-out': [],
  },
});
