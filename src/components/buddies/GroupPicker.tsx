import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

export function GroupPicker(): ReactElement | null {
  const { t } = useTranslation();
  const { groups, activeGroupId, selectGroup } = useAppStore('groups', state => state);
  return groups.length < 2 ? null : (
    <Section title={t('groups.yourGroups')}>
      {groups.map(({ id, name }) => {
        const isActive = id === activeGroupId;
        return (
          <ListRow
            key={id}
            role="radio"
            aria-checked={isActive}
            title={name}
            subtitle={t(isActive ? 'groups.activeHint' : 'groups.inactiveHint')}
            leading={
              <Icon name={isActive ? 'radiobox-marked' : 'radiobox-blank'} color="primaryStrong" />
            }
            onPress={() => selectGroup(id)}
          />
        );
      })}
    </Section>
  );
}
