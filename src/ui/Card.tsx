import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './Text';
import { createStylesHook } from './theme';
import { radii, spacing } from './tokens';

interface CardProps {
  children: ReactNode;
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, isPadded, style }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, isPadded && styles.padded, style]}>{children}</View>;
}

export function Divider({ inset = 0 }: { inset?: number }): ReactElement {
  return <View style={[useStyles().divider, { marginLeft: inset }]} />;
}

interface SectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A labelled card of rows, with a hairline between them. */
export function Section({ title, footer, children }: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text role="heading" variant="overline" color="secondaryText" style={styles.sectionText}>
          {title}
        </Text>
      )}
      <Card>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((child, index) => (
            <Fragment key={child.key}>
              {index > 0 && <Divider inset={spacing.lg} />}
              {child}
            </Fragment>
          ))}
      </Card>
      {footer !== undefined && (
        <Text variant="detail" color="secondaryText" style={styles.sectionText}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.lg,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
  section: { gap: spacing.sm },
  sectionText: { paddingHorizontal: spacing.xs },
}));
