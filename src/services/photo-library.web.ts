export { saveFile as saveImage } from "./file-saving";

/** A browser has no photo library, so `saveImage` downloads the file. */
export const HAS_PHOTO_LIBRARY = false;
