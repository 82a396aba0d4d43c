import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { privacyStrings } from '../../strings/privacy';
import { Card } from '../../ui/Card';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

export function PrivacyContent(): ReactNode {
  return (
    <View style={styles.stack}>
      <Card isSoft>
        <Text variant="lead">{privacyStrings.summary}</Text>
      </Card>
      {privacyStrings.sections.map(({ title, paragraphs }) => (
        <Fragment key={title}>
          <SectionHeader title={title} />
          <Card style={styles.stack}>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph}>{paragraph}</Text>
            ))}
          </Card>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: spacing.sm } });
