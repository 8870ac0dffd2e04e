import type { ReactElement } from 'react';
import type { FakeServices } from '../../createFakeServices';
import type { Preview } from '../createPreview';
import { Section } from './controls';

type Entry = [label: string, text: string];

function formatNotification({ title, body }: { title: string; body: string }): string {
  return `${title}: ${body}`;
}

function listEntries(services: FakeServices): Entry[] {
  const { crashReporter, foregroundService, links, notifications } = services;
  const service = foregroundService.getNotification();
  return [
    ['Foreground service', service ? formatNotification(service) : 'Stopped'],
    ['Screen', services.device.isKeptAwake() ? 'Kept awake' : 'May sleep'],
    ...notifications
      .getShownNotifications()
      .map((item): Entry => ['Notification', formatNotification(item)]),
    ...notifications
      .getScheduledNotifications()
      .map((item): Entry => [
        `At ${new Date(item.timeMs).toLocaleTimeString()}`,
        formatNotification(item),
      ]),
    ...links.getOpenedUrls().map((url): Entry => ['Opened', url]),
    ...links.getSharedTexts().map((text): Entry => ['Shared', text]),
    ...crashReporter.getReportedErrors().map((error): Entry => ['Crash report', String(error)]),
  ];
}

/** What a phone shows or does outside the app. */
export function SystemOutputSection({ preview }: { preview: Preview }): ReactElement {
  return (
    <Section title="System">
      {listEntries(preview.services).map(([label, text], index) => (
        <p className="row" key={index}>
          <span>{label}</span>
          {text}
        </p>
      ))}
    </Section>
  );
}
