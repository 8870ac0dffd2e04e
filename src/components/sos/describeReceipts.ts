import type { TFunction } from 'i18next';
import { getFirstName } from '../../domain/buddies/member';
import { findReceipt, type SosAlert, type SosReceipt } from '../../domain/buddies/sosAlert';

function joinNames(t: TFunction, names: string[]): string {
  const last = names.at(-1) ?? '';
  return names.length > 1
    ? t('sos.nameList', { others: names.slice(0, -1).join(', '), last })
    : last;
}

/** "Seen by you and Jo · Jo is on the way" */
export function describeReceipts(t: TFunction, alert: SosAlert, ownId: string | undefined): string {
  const ownReceipt = findReceipt(alert, ownId);
  const others = alert.receipts.filter(receipt => receipt !== ownReceipt);
  const getName = ({ displayName }: SosReceipt): string => getFirstName(displayName);
  const viewers = [...(ownReceipt ? [t('sos.you')] : []), ...others.map(getName)];
  const responders = others.filter(({ isOnTheWay }) => isOnTheWay).map(getName);
  return [
    viewers.length > 0 ? t('sos.seenBy', { names: joinNames(t, viewers) }) : t('sos.notSeen'),
    ownReceipt?.isOnTheWay && t('sos.youAreOnTheWay'),
    responders.length > 0 &&
      t('sos.onTheWay', { names: joinNames(t, responders), count: responders.length }),
  ]
    .filter(Boolean)
    .join(' · ');
}
