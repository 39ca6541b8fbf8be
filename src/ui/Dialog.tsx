import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { Direction } from './Direction';
import { Heading, Text } from './Text';
import { themedStyles } from './theme';
import { radius, space } from './tokens';
import { useLocale } from './useLocale';

interface DialogProps {
  title: string;
  message?: string;
  /** Fields or choices between the message and the buttons. */
  children?: ReactNode;
  confirm?: { label: string; onPress(): void; danger?: boolean; busy?: boolean };
  cancelLabel?: string;
  onCancel(): void;
}

/** Open for as long as it is rendered and its screen is in front. */
export function Dialog({ title, message, children, confirm, cancelLabel, onCancel }: DialogProps) {
  const { t, rtl } = useLocale();
  const { top, bottom } = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <Modal
      visible={useIsFocused()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Direction rtl={rtl} style={[styles.dialog, { marginTop: top + space.l, marginBottom: bottom + space.l }]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Heading>{title}</Heading>
            {message !== undefined && <Text color="muted">{message}</Text>}
            {children}
            <View style={styles.buttons}>
              <Button
                kind="secondary"
                label={cancelLabel ?? t('common.cancel')}
                onPress={onCancel}
                style={styles.grow}
              />
              {confirm && (
                <Button
                  testID="dialog-confirm"
                  kind={confirm.danger ? 'danger' : 'primary'}
                  label={confirm.label}
                  busy={confirm.busy}
                  onPress={confirm.onPress}
                  style={styles.grow}
                />
              )}
            </View>
          </ScrollView>
        </Direction>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'center', paddingHorizontal: space.l, backgroundColor: colors.scrim },
  dialog: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    overflow: 'hidden',
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  content: { padding: space.xl, gap: space.m },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s, marginTop: space.s },
  grow: { flexGrow: 1, flexShrink: 1 },
}));
