import type {ReactNode} from 'react';
import LinearGradient from 'react-native-linear-gradient';
import type {GradientProps} from '../device/views';

export function Gradient(props: GradientProps): ReactNode {
  return <LinearGradient start={{x: 0, y: 1}} end={{x: 1, y: 0}} {...props} />;
}
