/** A phone's own Pressable does. */
export const pressOnLift = () => undefined;
