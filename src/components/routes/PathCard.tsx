import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SPACING } from '../../styles/theme';
import type { Coordinate } from '../../utils/geodesy';
import { joinDetails } from '../../utils/lineBreaks';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { Row } from '../common/Stack';
import { SwipeToDelete } from '../common/SwipeToDelete';
import { PathThumbnail, type PathKind } from './PathThumbnail';

/** In a narrower window, a track's details fit on one line only without the chevron. */
const MIN_CHEVRON_WINDOW_WIDTH = 380;

interface Props {
  kind: PathKind;
  name: string;
  /** Length, date and the like. */
  details: (string | false)[];
  previewPath: Coordinate[];
  onPress(): void;
  onRenameRequest(): void;
  onDeleteRequest(): void;
  /** The buttons that start navigation. */
  children: ReactNode;
}

/** A route or a track in its list. Give it the item's id as its `key`. */
export function PathCard({
  kind,
  name,
  details,
  previewPath,
  onPress,
  onRenameRequest,
  onDeleteRequest,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const hasChevron = useWindowDimensions().width >= MIN_CHEVRON_WINDOW_WIDTH;
  return (
    <SwipeToDelete name={name} onDeleteRequest={onDeleteRequest}>
      <Card>
        <ListRow
          title={name}
          subtitle={joinDetails(details)}
          leading={<PathThumbnail kind={kind} previewPath={previewPath} />}
          trailing={hasChevron && <Icon name="chevron-right" color="onSurfaceVariant" />}
          onPress={onPress}
        />
        <Row gap="xs" style={styles.actions}>
          <Row isFlexible isWrapping>
            {children}
          </Row>
          <IconButton
            icon="pencil-outline"
            color="onSurfaceVariant"
            label={t('routes.renameNamed', { name })}
            onPress={onRenameRequest}
          />
          <IconButton
            icon="trash-can-outline"
            color="onSurfaceVariant"
            label={t('common.delete')}
            onPress={onDeleteRequest}
          />
        </Row>
      </Card>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  actions: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingBottom: SPACING.md },
});
