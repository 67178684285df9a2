import { createContext, type Dispatch, type ReactNode, type SetStateAction, useMemo, useState } from 'react';
import { useRequiredContext } from '../lib/requiredContext';

/** `uri` is the device's copy of the voice note at `mediaUrl`. */
type Playback = { mediaUrl: string; uri: string };

type PlaybackState = {
  playback: Playback | null;
  setPlayback: Dispatch<SetStateAction<Playback | null>>;
  isRecording: boolean;
  setIsRecording: (isRecording: boolean) => void;
};

const PlaybackContext = createContext<PlaybackState | null>(null);

type Props = { children: ReactNode };

/** Lets one voice note play at a time, and none during a recording. */
export function PlaybackProvider({ children }: Props): ReactNode {
  const [playback, setPlayback] = useState<Playback | null>(null);
  const [isRecording, setIsRecording] = useState(false);
  const state = useMemo(
    () => ({ playback: isRecording ? null : playback, setPlayback, isRecording, setIsRecording }),
    [playback, isRecording],
  );
  return <PlaybackContext value={state}>{children}</PlaybackContext>;
}

export function usePlayback(): PlaybackState {
  return useRequiredContext(PlaybackContext);
}
