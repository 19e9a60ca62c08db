import {
  CommonActions,
  StackActions,
  useNavigation,
  useRoute,
  type NavigationProp,
} from '@react-navigation/native';
import { createContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { getItemLabels, getPartialProgress, isWatched } from '../../../lib/library/itemLabels';
import type { LibraryItem, LibraryShow, LibraryVideo } from '../../../lib/library/types';
import type { RootStackParams } from '../../../navigation/routes';
import { useSetShowWatched } from '../../../state/library';
import { useSetWatched } from '../../../state/playback';
import { ActionSheet, type SheetAction } from '../../../ui/ActionSheet';
import type { OverlayProps } from '../../../ui/Overlay';
import { useDownloadActions } from '../download/useDownloadActions';
import { useSheetSubject } from './useSheetSubject';

type Navigation = Pick<NavigationProp<RootStackParams>, 'dispatch'>;

interface ItemActions {
  openActions(item: LibraryItem): void;
  /** Called before a pressed item opens. */
  onItemPress?(): void;
}

export const ItemActionsContext = createContext<ItemActions>({ openActions: () => undefined });

export function openItemDetail(navigation: Navigation, item: LibraryItem): void {
  const [name, params] =
    'video' in item
      ? ['VideoDetail', { contentKey: item.video.contentKey }]
      : ['ShowDetail', { showKey: item.showKey }];
  // On a screen of the same name, `navigate` would replace its parameters and leave no way back.
  navigation.dispatch(({ routes, index }) =>
    routes[index]?.name === name
      ? StackActions.push(name, params)
      : CommonActions.navigate(name, params),
  );
}

export function createWatchedAction(
  markAsWatched: boolean,
  setWatched: (isWatched: boolean) => void,
  scope = '',
): SheetAction {
  return {
    label: ['Mark', scope, markAsWatched ? 'as watched' : 'as unwatched'].filter(Boolean).join(' '),
    icon: markAsWatched ? 'checkmark-circle-outline' : 'eye-off-outline',
    onPress: () => setWatched(markAsWatched),
  };
}

function VideoActionSheet({
  item,
  ...overlayProps
}: OverlayProps & { item: LibraryVideo }): ReactElement {
  const navigation = useNavigation();
  const routeName = useRoute().name;
  const { mutate } = useSetWatched();
  const { video } = item;
  const { showKey } = video;
  const setWatched = (value: boolean): void =>
    mutate({ contentKeys: [video.contentKey], isWatched: value });
  const actions: (SheetAction | false)[] = [
    {
      label: 'Play',
      icon: 'play-outline',
      onPress: () => navigation.navigate('Player', { video }),
    },
    createWatchedAction(!isWatched(item), setWatched),
    getPartialProgress(item) !== null && {
      label: 'Remove from Continue Watching',
      icon: 'close-circle-outline',
      onPress: () => setWatched(false),
    },
    ...useDownloadActions(video),
    routeName !== 'VideoDetail' && {
      label: 'Details',
      icon: 'information-circle-outline',
      onPress: () => openItemDetail(navigation, item),
    },
    showKey !== null &&
      routeName !== 'ShowDetail' && {
        label: 'Go to show',
        icon: 'tv-outline',
        onPress: () => navigation.navigate('ShowDetail', { showKey }, { pop: true }),
      },
  ];
  return (
    <ActionSheet
      {...overlayProps}
      {...getItemLabels(item)}
      actions={actions.filter((action) => action !== false)}
    />
  );
}

/** The actions that mark every episode of `show`. */
export function useShowWatchedActions({
  showKey,
  unwatchedCount,
  episodeCount,
}: LibraryShow): SheetAction[] {
  const { mutate } = useSetShowWatched();
  const setWatched = (value: boolean): void => mutate({ showKey, isWatched: value });
  return [
    ...(unwatchedCount > 0 ? [createWatchedAction(true, setWatched, 'show')] : []),
    ...(unwatchedCount < episodeCount ? [createWatchedAction(false, setWatched, 'show')] : []),
  ];
}

function ShowActionSheet({
  show,
  ...overlayProps
}: OverlayProps & { show: LibraryShow }): ReactElement {
  return (
    <ActionSheet {...overlayProps} {...getItemLabels(show)} actions={useShowWatchedActions(show)} />
  );
}

/** Hosts the one long-press sheet that all tiles and rows below it share. */
export function ItemActionsProvider({
  onItemPress,
  children,
}: Pick<ItemActions, 'onItemPress'> & { children: ReactNode }): ReactElement {
  const { subject: item, openSheet, overlayProps } = useSheetSubject<LibraryItem>();
  const itemActions = useMemo(
    () => ({ openActions: openSheet, onItemPress }),
    [openSheet, onItemPress],
  );
  return (
    <ItemActionsContext value={itemActions}>
      {children}
      {item &&
        ('video' in item ? (
          <VideoActionSheet {...overlayProps} item={item} />
        ) : (
          <ShowActionSheet {...overlayProps} show={item} />
        ))}
    </ItemActionsContext>
  );
}
