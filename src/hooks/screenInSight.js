export { useIsFocused as useIsInSight } from '@react-navigation/native';

export const closeScreen = (navigation) => navigation.goBack();
