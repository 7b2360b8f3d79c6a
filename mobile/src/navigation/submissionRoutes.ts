import type { TipOffCategory } from '@qapha/api-types';

import { withLoadedSession } from '@/components/submissions/withLoadedSession';
import { ComplaintFormScreen } from '@/screens/complaint/ComplaintFormScreen';
import { PasscodeScreen } from '@/screens/passcode/PasscodeScreen';
import { MySubmissionsScreen } from '@/screens/submissions/MySubmissionsScreen';
import { ReceiptScreen } from '@/screens/submissions/ReceiptScreen';
import { RecoverScreen } from '@/screens/submissions/RecoverScreen';
import { SubmissionDetailScreen } from '@/screens/submissions/SubmissionDetailScreen';
import { CameraScreen } from '@/screens/tipOff/CameraScreen';
import { LocationPickerScreen } from '@/screens/tipOff/LocationPickerScreen';
import { TipOffFormScreen } from '@/screens/tipOff/TipOffFormScreen';
import type { Coordinates } from '@/types/adapters';
import type { TipOffDraftKey } from '@/types/submissions';

import type { RouteTable } from './types';

export type SubmissionParamList = {
  TipOffForm:
    | {
        category?: TipOffCategory;
        personId?: string;
        queueItemId?: string;
        draftKey?: TipOffDraftKey;
      }
    | undefined;
  ComplaintForm: { queueItemId?: string } | undefined;
  LocationPicker: { initialLocation?: Coordinates };
  Camera: undefined;
  Receipt: { submissionId: string };
  MySubmissions: undefined;
  SubmissionDetail: { submissionId: string };
  Recover: { reference?: string } | undefined;
  Passcode: undefined;
};

export const submissionRoutes: RouteTable<SubmissionParamList> = {
  TipOffForm: { component: withLoadedSession(TipOffFormScreen) },
  ComplaintForm: { component: withLoadedSession(ComplaintFormScreen) },
  LocationPicker: { component: LocationPickerScreen },
  Camera: { component: CameraScreen },
  Receipt: { component: withLoadedSession(ReceiptScreen) },
  MySubmissions: { component: withLoadedSession(MySubmissionsScreen) },
  SubmissionDetail: { component: withLoadedSession(SubmissionDetailScreen) },
  Recover: { component: withLoadedSession(RecoverScreen) },
  Passcode: { component: withLoadedSession(PasscodeScreen) },
};
