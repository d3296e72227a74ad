import { editedFields } from '../queue/editedFields';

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
  const edited = editedFields(opened, typed);
  const changes = Object.fromEntries(edited.map((name) => [name, clean[name]]));
  return 'stock' in changes ? { ...changes, stockSeen: opened.stock } : changes;
}
