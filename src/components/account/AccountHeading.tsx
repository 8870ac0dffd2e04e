import type { ReactElement } from 'react';
import { useIsLandscapePhone, useIsShortLayout } from '../../hooks/useIsShortLayout';
import { AppText } from '../common/AppText';
import type { IconName } from '../common/Icon';
import { RidgeIllustration } from '../common/RidgeIllustration';
import { Column } from '../common/Stack';

export function AccountHeading({
  icon,
  title,
  message,
}: {
  icon: IconName;
  title?: string;
  message: string;
}): ReactElement {
  const isShortLayout = useIsShortLayout();
  const isLandscapePhone = useIsLandscapePhone();
  return (
    <Column gap="md">
      {!isShortLayout && <RidgeIllustration icon={icon} />}
      {title && !isLandscapePhone && (
        <AppText role="heading" variant="subheading" isCentered>
          {title}
        </AppText>
      )}
      <AppText variant="label" color="onSurfaceVariant" isCentered>
        {message}
      </AppText>
    </Column>
  );
}
