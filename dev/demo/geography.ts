/** Nagihara is an invented city. */
export const CITY_CENTER = {lat: 34.72, lng: 137.55};

export const WARDS = [
  {name: '中央区', nameEn: 'Chuo'},
  {name: '港区', nameEn: 'Minato'},
  {name: '川辺区', nameEn: 'Kawabe'},
  {name: '城山区', nameEn: 'Shiroyama'},
  {name: '若草区', nameEn: 'Wakakusa'},
  {name: '朝日区', nameEn: 'Asahi'},
];
