/** A box around the UAE. */
const COUNTRY = { south: 22.5, north: 26.2, west: 51.4, east: 56.5 };

/** Each emirate's main city, and how many degrees around it hold most of its people. */
export const CITIES = {
  abu_dhabi: { lat: 24.45, lng: 54.39, span: 2.6 },
  dubai: { lat: 25.2, lng: 55.27, span: 0.9 },
  sharjah: { lat: 25.35, lng: 55.41, span: 1.1 },
  ajman: { lat: 25.41, lng: 55.46, span: 0.5 },
  umm_al_quwain: { lat: 25.55, lng: 55.56, span: 0.6 },
  ras_al_khaimah: { lat: 25.78, lng: 55.95, span: 0.9 },
  fujairah: { lat: 25.13, lng: 56.33, span: 1.1 },
};

export const WHOLE_COUNTRY = {
  lat: (COUNTRY.south + COUNTRY.north) / 2,
  lng: (COUNTRY.west + COUNTRY.east) / 2,
  span: COUNTRY.north - COUNTRY.south + 0.2,
};

export const MAP_HEIGHT = 240;

export const isNearCountry = ({ lat, lng }) =>
  lat >= COUNTRY.south && lat <= COUNTRY.north && lng >= COUNTRY.west && lng <= COUNTRY.east;
