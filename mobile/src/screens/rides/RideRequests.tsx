import type { Ride, RideRequest } from '@parvis/core/api/rides';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type Action, ActionBar } from '../../components/ActionBar';
import { Column } from '../../components/Flex';
import { PersonRow } from '../../components/PersonRow';
import { RowMenu } from '../../components/RowMenu';
import { SectionCard } from '../../components/SectionCard';
import { useRideCommands } from '../../services/rides';

function RequestRow({ request }: { request: RideRequest }): ReactNode {
  const { t } = useTranslation();
  const { decideRequest } = useRideCommands();
  const { passenger, actions } = request;
  const isAccepted = request.status === 'accepted';
  const declineAction: Action | false = actions.includes('decline') && {
    label: isAccepted ? t('Remove from the ride') : t('Decline'),
    variant: 'danger',
    confirmation: {
      title: isAccepted ? t('Remove this passenger?') : t('Decline this request?'),
      message: t('{{name}} is told, and cannot ask again for this ride.', { name: passenger.name }),
    },
    run: () => decideRequest(request, 'decline'),
  };

  if (isAccepted)
    return (
      <PersonRow person={passenger} trailing={<RowMenu title={passenger.name} actions={[declineAction]} />} />
    );
  return (
    <Column gap="sm">
      <PersonRow person={passenger} />
      <ActionBar
        compact
        actions={[
          declineAction,
          actions.includes('accept') && { label: t('Accept'), run: () => decideRequest(request, 'accept') },
        ]}
      />
    </Column>
  );
}

function RequestSection({ title, requests }: { title: string; requests: RideRequest[] }): ReactNode {
  return (
    requests.length > 0 && (
      <SectionCard title={title}>
        {requests.map((request) => (
          <RequestRow key={request.userId} request={request} />
        ))}
      </SectionCard>
    )
  );
}

type Props = { ride: Ride };

export function RideRequests({ ride }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <RequestSection
        title={t('Seat requests')}
        requests={ride.requests.filter(({ status, actions }) => status === 'pending' && actions.length > 0)}
      />
      <RequestSection
        title={t('Passengers')}
        requests={ride.requests.filter(({ status }) => status === 'accepted')}
      />
    </>
  );
}
