import type { Invitation, Palace, Verification } from '@palace/domain';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { useTextWidth } from '@/hooks/use-layout';
import { useJobs } from '@/hooks/use-queue';
import { type OverviewRow, overviewRows } from '@/lib/palace/overview-rows';
import { corridorOf, isOwn } from '@/lib/palace/sites';
import { withWaitingCounts } from '@/lib/queue/overlay';

import { VerifierRows } from '../legacy/VerifierRows';
import type { BuildJob } from '../palace/BuildDialog';
import { QueueStatus } from '../queue/QueueStatus';
import { InvitationRows } from '../sharing/InvitationRows';
import { ShoeboxRows } from '../shoebox/ShoeboxRows';
import { Button } from '../ui/button';
import { Clearance } from '../ui/clearance';
import { Grid } from '../ui/grid';
import { columnOf } from '../ui/page';
import { Tinted } from '../ui/tinted';
import { DailyCard } from './DailyCard';
import { PalaceHeader } from './PalaceHeader';
import { AddTile, RoomTile } from './RoomTile';
import { WingBanner } from './WingBanner';

const ROOM_TILE_MIN_PX = 370;
const COLUMN = columnOf(true);

interface Props {
  palaces: Palace[];
  invitations: Invitation[];
  verifications: Verification[];
  onEnterHall: (palaceId: string) => void;
  onEnterRoom: (roomId: string) => void;
  onHang: (roomId: string, idea: string) => void;
  onBuild: (job: BuildJob) => void;
  onFind: () => void;
  onCreate: () => void;
}

function OverviewEntry({
  row,
  columns,
  ...props
}: Props & { row: OverviewRow; columns: number }): ReactElement {
  const { t } = useTranslation();
  const { palaces, onEnterHall, onEnterRoom, onHang, onBuild, onFind } = props;
  const { palace } = row;
  const editing = (spaceId: string) =>
    row.isOwner ? () => onBuild({ verb: 'edit', spaceId }) : undefined;
  const addingTo = (spaceId: string) => () => onBuild({ verb: 'add-to', spaceId });

  switch (row.kind) {
    case 'palace':
      return (
        <View className="pt-8">
          <PalaceHeader
            palace={palace}
            onEnter={() => onEnterHall(palace.id)}
            onFind={onFind}
            onRename={editing(palace.id)}
          />
          {palace === palaces[0] && (
            <>
              <QueueStatus solid className="items-start pb-3 pt-5" />
              <ShoeboxRows className="max-w-reading pt-4" />
              <DailyCard palaces={palaces.filter(isOwn)} onHang={onHang} />
            </>
          )}
        </View>
      );
    case 'wing':
      return (
        <Tinted theme={row.wing.theme} className="pt-8">
          <WingBanner
            wing={row.wing}
            onEnter={() => onEnterRoom(corridorOf(row.wing).id)}
            onEdit={editing(corridorOf(row.wing).id)}
          />
        </Tinted>
      );
    case 'rooms':
      return (
        <Tinted theme={row.wing.theme} className="pt-3">
          <Grid columns={columns}>
            {row.cells.map(room =>
              room ? (
                <RoomTile
                  key={room.id}
                  room={room}
                  onEnter={() => onEnterRoom(room.id)}
                  onEdit={editing(room.id)}
                />
              ) : (
                <AddTile
                  key="add"
                  label={t('build.addRoom')}
                  name={t('build.addRoomTo', { wing: row.wing.title })}
                  onPress={addingTo(corridorOf(row.wing).id)}
                />
              ),
            )}
          </Grid>
        </Tinted>
      );
    case 'add-wing':
      return (
        <Button
          kind="soft"
          icon={Plus}
          label={t('build.addWing')}
          onPress={addingTo(palace.id)}
          className={columns > 1 ? 'mt-8 self-start' : 'mt-8'}
        />
      );
  }
}

export function OverviewList(props: Props): ReactElement {
  const { t } = useTranslation();
  const columns = Math.min(3, Math.max(1, Math.floor(useTextWidth() / ROOM_TILE_MIN_PX)));
  const jobs = useJobs();
  const palaces = useMemo(
    () => props.palaces.map(palace => withWaitingCounts(palace, jobs)),
    [props.palaces, jobs],
  );
  const rows = useMemo(() => overviewRows(palaces, columns), [palaces, columns]);
  const header = props.invitations.length > 0 && (
    <View className={`${COLUMN} pt-8`}>
      <View className="max-w-reading">
        <InvitationRows invitations={props.invitations} />
        {palaces.length === 0 && <QueueStatus solid className="items-start pt-5" />}
      </View>
    </View>
  );
  const footer = (
    <View className={`${COLUMN} pb-8`}>
      {props.verifications.length > 0 && (
        <View className="max-w-reading pt-8">
          <VerifierRows verifications={props.verifications} />
        </View>
      )}
      {!palaces.some(isOwn) && (
        <Button
          kind="plain"
          icon={Plus}
          label={t('visiting.createOwn')}
          onPress={props.onCreate}
          className={columns > 1 ? '-ml-3 mt-8 self-start' : 'mt-8'}
        />
      )}
      <Clearance />
    </View>
  );
  return (
    <FlatList
      data={rows}
      initialNumToRender={12}
      windowSize={9}
      ListHeaderComponent={header || null}
      ListFooterComponent={footer}
      renderItem={({ item }) => (
        <View className={COLUMN}>
          <OverviewEntry {...props} palaces={palaces} row={item} columns={columns} />
        </View>
      )}
    />
  );
}
