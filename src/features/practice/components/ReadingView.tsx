import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Grid } from '@/components/common/Grid';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { useAnnouncement } from '@/components/common/useAnnouncement';
import { Stage } from '@/components/signaller/Stage';
import { goBack } from '@/hooks/navigation';
import { useInterruption } from '@/hooks/useInterruption';
import { usePlayback } from '@/hooks/usePlayback';
import { commonStrings } from '@/strings/common';
import { practiceStrings } from '@/strings/practice';
import { signalStrings } from '@/strings/signals';

import { canSubmitAnswer } from '../practiceStore';
import type { PracticeViewProps } from './PracticeViewProps';

const MIN_FIGURE_SIZE = 140;
/** Below this available height, as with an open keyboard on a small phone, the header collapses. */
const MIN_HEIGHT_WITH_HEADER = 420;
/** These keyboards offer no suggestion that could complete the word. */
const KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

/** Sends the message while the learner types. Nothing here may depend on the message's content. */
export function ReadingView({ practice, speed, header }: PracticeViewProps): ReactElement {
  const { tokens, input, inputProblem, changeInput, submitAnswer, revealMessage } = practice;
  const { status, pose, transitionMs, startPlayback, stopPlayback } = usePlayback(tokens, speed);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const problemText = inputProblem ? practiceStrings.inputProblems[inputProblem] : undefined;

  useEffect(startPlayback, [startPlayback]);
  useInterruption(stopPlayback);
  useAnnouncement(problemText);
  useAnnouncement(signalStrings.getPlaybackAnnouncement(pose));

  return (
    <Screen
      onLayout={({ nativeEvent }) =>
        setIsCollapsed(nativeEvent.layout.height < MIN_HEIGHT_WITH_HEADER)
      }
      isDense={isCollapsed}
      header={isCollapsed ? undefined : header}
      stage={
        <Stage
          pose={pose}
          transitionMs={transitionMs}
          minHeight={MIN_FIGURE_SIZE}
          topStart={<Badge label={practiceStrings.statusNames[status]} variant="raised" />}
          topEnd={
            isCollapsed && <IconButton icon="close" label={commonStrings.close} onPress={goBack} />
          }
        />
      }
    >
      <TextField
        autoFocus
        label={practiceStrings.answerLabel}
        placeholder={practiceStrings.answerPlaceholder}
        value={input}
        onChangeText={changeInput}
        onSubmitEditing={submitAnswer}
        autoCapitalize="characters"
        keyboardType={KEYBOARD_TYPE}
        returnKeyType="done"
        submitBehavior="submit"
        allowFontScaling={false}
        className={`py-0 text-center font-bold text-answer ${isCollapsed ? 'h-11' : 'h-14'}`}
      />
      {problemText !== undefined && (
        <Text variant="fixedCaptionBold" tone="warning" className="text-center">
          {problemText}
        </Text>
      )}
      <Grid columnCount={3} gap={8}>
        <Button
          label={commonStrings.replay}
          variant="outline"
          size="compact"
          onPress={startPlayback}
        />
        <Button
          label={practiceStrings.reveal}
          variant="outline"
          size="compact"
          onPress={revealMessage}
        />
        <Button
          label={practiceStrings.submit}
          size="compact"
          isDisabled={!canSubmitAnswer(input)}
          onPress={submitAnswer}
        />
      </Grid>
    </Screen>
  );
}
