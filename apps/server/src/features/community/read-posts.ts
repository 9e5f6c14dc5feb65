import type { FeedQuery } from '@mall/core/contract/community';
import { idSchema, instantSchema } from '@mall/core/contract/fields';
import { sql } from 'kysely';
import { z } from 'zod';
import { ApiError, requireFound } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { buildPage, decodeCursor } from '../../platform/database/pagination.ts';
import { addMaskedAuthor, isVisibleTo } from './visibility.ts';

const cursorSchema = z.tuple([instantSchema, idSchema]);

function selectPosts({ db }: Context, viewerId: string | undefined) {
  const isLiked = sql<boolean>`exists (
    select from post_likes where post_id = posts.id and post_likes.user_id = ${viewerId ?? null}
  )`;
  return db
    .selectFrom('posts')
    .innerJoin('users', 'users.id', 'posts.userId')
    .selectAll('posts')
    .select(['users.name as authorName', isLiked.as('isLiked')])
    .where(isVisibleTo(viewerId, 'posts'));
}

export async function getPost(context: Context, viewerId: string | undefined, postId: string) {
  const post = await selectPosts(context, viewerId).where('posts.id', '=', postId).executeTakeFirst();
  return addMaskedAuthor(requireFound(post, 'Post'));
}

export async function listPosts(
  context: Context,
  viewerId: string | undefined,
  { filter, cursor, limit }: FeedQuery,
) {
  let query = selectPosts(context, viewerId)
    .orderBy('posts.createdAt', 'desc')
    .orderBy('posts.id', 'desc')
    .limit(limit + 1);
  if (filter === 'mine') {
    if (viewerId === undefined) throw new ApiError('unauthenticated', 'filter=mine requires a session');
    query = query.where('posts.userId', '=', viewerId);
  }

  const after = decodeCursor(cursorSchema, cursor);
  if (after) query = query.where(sql<boolean>`(posts.created_at, posts.id) < (${sql.join(after)})`);
  const posts = (await query.execute()).map(addMaskedAuthor);
  return buildPage(posts, limit, (post) => [post.createdAt, post.id]);
}
