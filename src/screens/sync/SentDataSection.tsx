import type { ReactElement } from 'react';
import { Section } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';

export function SentDataSection(): ReactElement {
  return (
    <Section title="What is sent" footer="Only to your own server, and nothing until you pair.">
      <ListRow
        icon="play-outline"
        title="Watch progress"
        hint="What identifies each video, such as its title, where you stopped and when, and the name of this device."
      />
      <ListRow
        icon="archive-outline"
        title="A backup, when you ask for one"
        hint="Server addresses and usernames, chosen shares, folder corrections, settings and watch progress."
      />
      <ListRow
        icon="lock-closed-outline"
        title="Never passwords or media"
        hint="Your passwords stay on this device, and your videos and photos on your NAS."
      />
    </Section>
  );
}
