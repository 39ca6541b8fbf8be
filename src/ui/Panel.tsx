import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Heading, Text } from './Text';
import { themedStyles } from './theme';
import { radius, space } from './tokens';

interface PanelProps {
  children: ReactNode;
  /** Pads and spaces free content. Without it, children are rows parted by hairlines. */
  padded?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Panel({ children, padded, style, testID }: PanelProps) {
  const styles = useStyles();
  return (
    <View testID={testID} style={[styles.panel, padded && styles.padded, style]}>
      {padded
        ? children
        : Children.toArray(children).map((row, index) => (
            <Fragment key={isValidElement(row) ? row.key : index}>
              {index > 0 && <Divider />}
              {row}
            </Fragment>
          ))}
    </View>
  );
}

function Divider() {
  return <View style={useStyles().divider} />;
}

/** A titled group of a screen, with an optional footnote. */
export function Section({ title, note, children }: { title?: string; note?: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title !== undefined && <Heading style={styles.title}>{title}</Heading>}
      {children}
      {note !== undefined && <Note>{note}</Note>}
    </View>
  );
}

export function Note({ children }: { children: string }) {
  return (
    <Text variant="caption" color="muted" style={useStyles().note}>
      {children}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: { backgroundColor: colors.panel, borderRadius: radius.panel, overflow: 'hidden' },
  padded: { padding: space.l, gap: space.m },
  divider: { height: 1, backgroundColor: colors.line },
  section: { gap: space.s },
  title: { paddingHorizontal: space.xs, paddingTop: space.s },
  note: { paddingHorizontal: space.xs },
}));
