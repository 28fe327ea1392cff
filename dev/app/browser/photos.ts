import type { Photos } from "@purser/mobile/src/services/photos/photos";

export const browserPhotos: Photos = {};
