import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSite } from '@/hooks/use-site';
import { renamePalace } from '@/lib/api/building';
import { corridorOf, type Site } from '@/lib/palace/sites';

import { Dialog } from '../ui/dialog';
import { NameForm } from '../ui/name-form';
import { Tinted } from '../ui/tinted';
import { AddRoomDialog } from './AddRoomDialog';
import { AddWingDialog } from './AddWingDialog';
import { EditPlaceDialog } from './EditPlaceDialog';

/** A hall stands for its palace here, and a corridor for its wing. */
export interface BuildJob {
  verb: 'add-to' | 'edit';
  spaceId: string;
}

interface Props {
  job: BuildJob;
  /** With the id of the new room or corridor, if one was added. */
  onClose: (addedId?: string) => void;
}

function DialogFor({
  site: { palace, wing, room },
  job,
  onClose,
}: Props & { site: Site }): ReactElement {
  const { t } = useTranslation();
  const handleClose = (): void => onClose();
  if (job.verb === 'add-to') {
    return wing ? (
      <AddRoomDialog wing={wing} onAdded={added => onClose(added.id)} onClose={handleClose} />
    ) : (
      <AddWingDialog
        palace={palace}
        onAdded={added => onClose(corridorOf(added).id)}
        onClose={handleClose}
      />
    );
  }
  if (wing) {
    return (
      <EditPlaceDialog
        palace={palace}
        wing={wing}
        room={room.isCorridor ? undefined : room}
        onClose={handleClose}
      />
    );
  }
  return (
    <Dialog title={t('build.renamePalace')} onClose={handleClose}>
      <NameForm
        label={t('create.name')}
        submitLabel={t('build.saveName')}
        initial={palace.name}
        save={name => renamePalace(palace.id, name)}
        onSaved={handleClose}
        autoFocus
      />
    </Dialog>
  );
}

/** Every change to the building itself, from the Overview and from the walk. */
export function BuildDialog(props: Props): ReactElement | null {
  const { site } = useSite(props.job.spaceId);
  if (!site) return null;
  return (
    <Tinted theme={site.wing?.theme}>
      <DialogFor {...props} site={site} />
    </Tinted>
  );
}
