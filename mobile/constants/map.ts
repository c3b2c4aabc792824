/** Viewport spans in degrees. One degree of latitude is about 111 km. */
export const mapSpans = { street: 0.006, district: 0.06, city: 0.4, continent: 60 } as const;
