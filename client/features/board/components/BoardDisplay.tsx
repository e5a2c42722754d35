import type { Lobby } from '@turnwell/domain';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LiveAnnouncement } from '@/components/ui';
import { brandColors } from '@/constants/colors';
import { LocaleView, useLocale } from '@/shared/i18n/LocaleView';
import { describeCall } from '../boardText';
import { useBoardPage } from '../hooks/useBoardPage';
import { useBoards } from '../hooks/useBoards';
import { useCalls } from '../hooks/useCalls';
import { useWakeLock } from '../hooks/useDisplayMode';
import type { LiveQuery } from '../hooks/useLiveQuery';
import { useScreenScale } from '../hooks/useScreenScale';
import type { BoardSource } from '../services/board.service';
import { useSound } from '../sound/useSound';
import { BoardFallback } from './BoardFallback';
import { BoardFooter } from './BoardFooter';
import { BoardFrame } from './BoardFrame';
import { BoardGrid } from './BoardGrid';
import { BoardHeading } from './BoardHeading';
import { BoardMessage } from './BoardMessage';
import { CallBanner } from './CallBanner';
import { SoundSwitch } from './SoundSwitch';

function LiveBoards({ lobby, query }: { lobby: Lobby; query: LiveQuery<Lobby> }): ReactNode {
  const { t } = useLocale();
  const { boards } = lobby;
  const { isPhone } = useScreenScale();
  // Patients open boards on their own phones, which must not all chime in the waiting room.
  const sound = useSound(!isPhone);
  const { currentCall, highlightedDoctorIds } = useCalls(boards, sound);
  const page = useBoardPage(boards, currentCall, !isPhone);
  const header = (
    <>
      {currentCall && boards.length > 1 ? (
        <CallBanner call={currentCall} />
      ) : (
        <BoardHeading lobby={lobby} receivedAt={query.receivedAt} />
      )}
      <SoundSwitch sound={sound} />
    </>
  );

  return (
    <BoardFrame header={header}>
      {boards.length > 0 ? (
        <BoardGrid page={page} highlightedDoctorIds={highlightedDoctorIds} />
      ) : (
        <BoardMessage
          icon="calendar"
          title={t('board.noClinic')}
          message={t('board.noClinicHint')}
        />
      )}
      <BoardFooter lobby={lobby} page={page} sound={sound} isReconnecting={query.isReconnecting} />
      <LiveAnnouncement message={currentCall ? describeCall(currentCall) : ''} />
    </BoardFrame>
  );
}

/** The full-screen board of one doctor or of the whole clinic. */
export function BoardDisplay({ source }: { source: BoardSource }): ReactNode {
  const query = useBoards(source);
  const isFocused = useIsFocused();
  useWakeLock();
  return (
    <LocaleView role="main" language={query.data?.language} style={styles.screen}>
      {isFocused && <StatusBar hidden />}
      {query.data ? (
        <LiveBoards lobby={query.data} query={query} />
      ) : (
        <BoardFallback query={query} />
      )}
    </LocaleView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: brandColors.deepNavy } });
