/** On a phone, Pressable already presses as the finger lifts. */
export const pressOnLift = () => undefined;
