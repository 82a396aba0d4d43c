import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStrings } from '../../strings/common';
import { plusStrings, plusTerms } from '../../strings/plus';
import { Card } from '../../ui/Card';
import { Sheet } from '../../ui/sheet/Sheet';
import { openSheet } from '../../ui/sheet/sheetStore';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { PrivacyContent } from '../privacy/PrivacyContent';

/** Opens `children` in a sheet, because a screen would be hidden behind the upgrade sheet. */
function SheetLink({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const sheet = (
    <Sheet title={title} cancelLabel={commonStrings.back}>
      {/* Focusable, so that a keyboard can scroll text that has no control. */}
      <View tabIndex={0} style={styles.content}>
        {children}
      </View>
    </Sheet>
  );
  return (
    <Touchable role="link" label={title} onPress={() => openSheet(sheet)}>
      <Text variant="meta" color="muted" isCentered style={styles.linkText}>
        {title}
      </Text>
    </Touchable>
  );
}

export function LegalLinks(): ReactNode {
  return (
    <View style={styles.row}>
      <Text variant="meta" color="muted" isCentered>
        {plusStrings.renewal}
      </Text>
      <View style={styles.row}>
        <SheetLink title={plusStrings.terms}>
          {plusTerms.map(({ title, text }) => (
            <Card key={title} style={styles.term}>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              <Text>{text}</Text>
            </Card>
          ))}
        </SheetLink>
        <SheetLink title={plusStrings.privacy}>
          <PrivacyContent />
        </SheetLink>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  linkText: { textDecorationLine: 'underline' },
  content: { gap: spacing.sm },
  term: { gap: spacing.xs },
});
