const BLANK = {
  titleEn: '',
  titleAr: '',
  descEn: '',
  descAr: '',
  categoryId: '',
  brand: '',
  sku: '',
  sellerId: '',
  priceAed: '',
  stock: '',
  imageIds: [],
  active: true,
  featured: false,
  referencePrices: [],
};

export const productValues = (product = {}) =>
  Object.fromEntries(Object.entries(BLANK).map(([name, blank]) => [name, product[name] ?? blank]));
