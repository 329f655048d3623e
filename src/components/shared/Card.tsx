import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../context/ThemeContext';
import {radii} from '../../theme/tokens';
import {Column, type StackProps} from './Layout';

export function Card({style, ...props}: StackProps): ReactNode {
  return <Column {...props} style={[useStyles().card, style]} />;
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** A card with a hairline between its children. */
export function ListCard({children}: PropsWithChildren): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) {
    return null;
  }
  return (
    <Card>
      {rows.map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  divider: {height: 1, backgroundColor: colors.border},
}));
