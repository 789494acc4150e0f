const LOGO_SVG =
  '<svg xmlns="http://www.w3.org/2000/svg" width="64" height="64" viewBox="0 0 64 64">' +
  '<path d="M32 5 55.4 18.5v27L32 59 8.6 45.5v-27z" fill="#11224e" stroke="#11224e" stroke-width="6" stroke-linejoin="round"/>' +
  '<path d="m20 33 9 9 16-19" fill="none" stroke="#f87b1b" stroke-width="7.5" stroke-linecap="round" stroke-linejoin="round"/>' +
  "</svg>";

export const LOGO_DATA_URL = `data:image/svg+xml,${encodeURIComponent(LOGO_SVG)}`;
