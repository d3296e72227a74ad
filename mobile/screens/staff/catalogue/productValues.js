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

/** Only what was edited is sent, so a colleague's edits and the sales since `opened` both stand. */
export function productChanges(opened, typed, clean) {
  const edited = Object.keys(BLANK).filter(
    (name) => JSON.stringify(typed[name]) !== JSON.stringify(opened[name]),
  );
  const changes = Object.fromEntries(edited.map((name) => [name, clean[name]]));
  return 'stock' in changes ? { ...changes, stockSeen: opened.stock } : changes;
}
