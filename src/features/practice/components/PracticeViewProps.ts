import type { ReactElement } from 'react';

import type { Speed } from '@/domain/transmission/timeline';

import type { PracticeState } from '../practiceStore';

export type PracticeViewProps = { practice: PracticeState; speed: Speed; header: ReactElement };
