export const LOCALES = ['en', 'ar'];
export const GENDERS = ['female', 'male', 'undisclosed'];
export const EMIRATES = [
  'abu_dhabi',
  'dubai',
  'sharjah',
  'ajman',
  'umm_al_quwain',
  'ras_al_khaimah',
  'fujairah',
];
export const SIGN_IN_CODE_LENGTH = 6;
export const MAX_PHOTOS = 5;
