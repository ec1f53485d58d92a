// Where the phone is.
export type LocationService = object;
