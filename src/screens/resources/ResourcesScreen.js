import groupBy from 'lodash/groupBy';
import { Fragment, useEffect } from 'react';
import { useSelector } from 'react-redux';
import { AppButton } from '../../components/common/AppButton';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { EmptyState } from '../../components/common/EmptyState';
import { Icon } from '../../components/common/Icon';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { SectionHeader } from '../../components/common/SectionHeader';
import { Skeleton } from '../../components/common/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { UserFacingError } from '../../domain/errors';
import { useAction } from '../../hooks/useAction';
import { useAdapters } from '../../hooks/useAdapters';
import { useServices } from '../../hooks/useServices';
import { selectResources } from '../../store/slices/resourcesSlice';

const getSiteName = url => url.split('/')[2].replace(/^www\./, '');

function ResourceGroups({ resources }) {
  const { inAppBrowser } = useAdapters();
  const [runAction] = useAction();

  async function openResource(url) {
    try {
      await inAppBrowser.openUrl(url);
    } catch (cause) {
      throw new UserFacingError(`No browser could open ${url}`, { cause });
    }
  }

  return Object.entries(groupBy(resources, 'category')).map(
    ([category, items]) => (
      <Fragment key={category}>
        <SectionHeader title={category} />
        <ListCard>
          {items.map(({ id, title, summary, url }) => (
            <ListRow
              key={id}
              role="link"

              title={title}
              subtitle={summary}
              trailing={<Icon name="open-in-new" size={18} />}
              onPress={() => runAction(() => openResource(url))}
            >
              <AppText variant="chip" color="primary">
                {getSiteName(url)}
              </AppText>
            </ListRow>
          ))}
        </ListCard>
      </Fragment>
    ),
  );
}

/** Articles and organizations by category, from the cache first. */
export function ResourcesScreen() {
  const { refreshResources } = useServices().resources;
  const { items, hasFailed } = useSelector(selectResources);

  useEffect(() => {
    refreshResources();
  }, [refreshResources]);

  return (
    <Screen title="Resources">
      {!items && !hasFailed && (
        <Skeleton rowCount={5} label="Loading resources" />
      )}
      {!items && hasFailed && (
        <EmptyState
          title="Can’t load the resources"
          message="Connect to the internet once, and this list stays on your phone."
        >
          <AppButton
            label="Try again"
            icon="refresh"
            onPress={refreshResources}
          />
        </EmptyState>
      )}
      {items && (
        <>
          <Banner
            icon={hasFailed ? 'cloud-off-outline' : undefined}
            message={
              hasFailed
                ? 'This is your saved list. Opening a link needs a connection.'
                : 'These pages are for information. Ask your care team about your own child.'
            }
          />
          <ResourceGroups resources={items} />
        </>
      )}
    </Screen>
  );
}
