import type { Arrival, PictureSize, Pose, SceneCommand, Space } from '@palace/scene/protocol';

import { keepPoseForReload, takePoseAfterReload } from '@/platform/page';

import { pictureQuery } from '../api/pictures';
import { queryClient } from '../api/query-client';
import { arrivalIn, facingExhibit, readPictureName } from './spaces';

type Send = (command: SceneCommand) => void;

/** Tells a scene what to show, and remembers where the visitor is for any scene that follows it. */
export class Director {
  private scene: Send | null = null;
  /** What the present scene shows. */
  private shown?: Space;
  private lastSpaceId?: string;
  private pose?: Pose;

  /** Starts on a new scene or, with null, stops sending to the last one. */
  attach(scene: Send | null): void {
    this.scene = scene;
    this.shown = undefined;
  }

  send(command: SceneCommand): void {
    this.scene?.(command);
  }

  show(space: Space, newestId: string | null | undefined, awaitedId?: string): void {
    const isNewSpace = space.id !== this.lastSpaceId;
    if (isNewSpace) this.pose = takePoseAfterReload(space.id);
    if (awaitedId || space !== this.shown) {
      const arrival = awaitedId ? facingExhibit(awaitedId) : this.arrivalIn(space, newestId);
      this.send({ type: 'show', space, arrival });
    }
    this.shown = space;
    this.lastSpaceId = space.id;
  }

  /** Makes the scene ask once more for the pictures that could not be had. */
  showAgain(): void {
    if (this.shown) this.send({ type: 'show', space: this.shown });
  }

  /** The visitor went elsewhere while no scene was showing. */
  passThrough(spaceId: string): void {
    if (spaceId !== this.lastSpaceId) this.pose = undefined;
    this.lastSpaceId = spaceId;
  }

  rest(spaceId: string, pose: Pose): void {
    if (spaceId !== this.lastSpaceId) return;
    this.pose = pose;
    keepPoseForReload(spaceId, pose);
  }

  /** Each picture is sent as it comes, and only to the scene that asked for it. */
  supply(pictures: readonly string[], size: PictureSize): void {
    const asker = this.scene;
    for (const picture of pictures) {
      const { memoryId, version } = readPictureName(picture);
      void queryClient
        .fetchQuery(pictureQuery(memoryId, size, version))
        .catch(() => null)
        .then(url => asker === this.scene && this.send({ type: 'picture', picture, size, url }));
    }
  }

  private arrivalIn(space: Space, newestId: string | null | undefined): Arrival | undefined {
    if (space.id === this.shown?.id) return undefined;
    return this.pose
      ? { at: 'pose', pose: this.pose }
      : arrivalIn(space, newestId, this.lastSpaceId);
  }
}
