import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Failure } from '../domain/failure';
import { describeFailure, type ErrorMessageCode } from '../i18n/errorMessages';
import { Notice } from './Notice';

interface FailureNoticeProps {
  failure: Failure | null;
  fallbackCode?: ErrorMessageCode;
}

/** Renders nothing while `failure` is null. */
export function FailureNotice({
  failure,
  fallbackCode,
}: FailureNoticeProps): ReactNode {
  const { t } = useTranslation();
  return (
    failure && (
      <Notice
        tone="danger"
        message={describeFailure(t, failure, fallbackCode)}
      />
    )
  );
}
