import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';

const USE_ICONS = {
  recording: 'record-circle-outline',
  navigation: 'navigation-variant-outline',
  group: 'account-group-outline',
} as const;

export function BackgroundPromptDialog(): ReactElement | null {
  const { t } = useTranslation();
  const { prompt, acceptPrompt, dismissPrompt } = useAppStore('backgroundPrompt', state => state);
  const uses = useAppStore('location', state => state.uses);
  const isBackgroundAllowed = useAppStore('location', state => state.isBackgroundAllowed);
  if (!prompt) {
    return null;
  }
  const textKey = `background.prompts.${prompt}` as const;
  return (
    <Dialog
      isInline
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
      onClose={dismissPrompt}
      buttons={
        <>
          <Button
            isFlexible
            variant="outlined"
            label={t(`${textKey}.cancel`)}
            onPress={dismissPrompt}
          />
          <Button isFlexible label={t(`${textKey}.confirm`)} onPress={acceptPrompt} />
        </>
      }
    >
      {!isBackgroundAllowed &&
        uses.map(use => (
          <Row key={use} gap="md">
            <Icon name={USE_ICONS[use]} color="primaryStrong" />
            <Column isFlexible>
              <AppText variant="bodyStrong">{t(`background.stoppedActivities.${use}`)}</AppText>
            </Column>
          </Row>
        ))}
    </Dialog>
  );
}
