import { BackHandler } from 'react-native';

/** Takes the system's way back until the result is called. The latest taker goes first. */
export function takeBack(onBack: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}
