/** An expected failure whose `message` is written for the reader and is shown as it is. */
export class UserFacingError extends Error {
    override name = "UserFacingError";
}
