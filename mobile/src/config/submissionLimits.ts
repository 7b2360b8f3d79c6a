/** Text lengths are in code points after trimming, and equal the server's limits. */
export const MIN_DESCRIPTION_LENGTH = 20;
export const MAX_DESCRIPTION_LENGTH = 2000;
export const MAX_SUSPECT_INFO_LENGTH = 1000;
export const MAX_UPDATE_LENGTH = 1000;
export const MAX_NAME_LENGTH = 100;
export const MAX_EMAIL_LENGTH = 254;

export const MAX_TIP_OFF_PHOTO_COUNT = 3;
export const MAX_UPDATE_PHOTO_COUNT = 1;
