/** The version of everything Rinkday stores, in Firestore and on the phone. */
export const FORMAT_VERSION = 1;
