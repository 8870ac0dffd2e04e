import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';
import { SPACING } from '../../styles/theme';
import { Card } from './Card';
import { SectionTitle } from './SectionTitle';
import { Column } from './Stack';

/** A titled card of rows, with a divider between them. */
export function Section({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {title && <SectionTitle>{title}</SectionTitle>}
      <Card>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={styles.divider} />}
            {child}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { height: 1, marginHorizontal: SPACING.lg, backgroundColor: colors.divider },
}));
