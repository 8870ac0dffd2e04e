import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../styles/theme';
import { Card } from '../common/Card';
import type { IconName } from '../common/Icon';
import { IconBadge } from '../common/IconBadge';
import { ListRow } from '../common/ListRow';
import { Column } from '../common/Stack';

interface Props {
  icon: IconName;
  title: string;
  subtitle: string;
  children?: ReactNode;
}

/** The card that describes the file being imported or exported. */
export function SummaryCard({ icon, title, subtitle, children }: Props): ReactElement {
  return (
    <Card>
      <ListRow leading={<IconBadge icon={icon} />} title={title} subtitle={subtitle} />
      {children && (
        <Column gap="md" style={styles.content}>
          {children}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
