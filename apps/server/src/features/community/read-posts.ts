import type { FeedQuery } from '@mall/core/contract/community';
import { idSchema, instantSchema } from '@mall/core/contract/fields';
import { sql } from 'kysely';
import { ApiError, requireFound } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { fetchPage, mapPage } from '../../platform/database/pagination.ts';
import { addMaskedAuthor, isVisibleTo } from './visibility.ts';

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
  { filter, ...pageQuery }: FeedQuery,
) {
  let query = selectPosts(context, viewerId);
  if (filter === 'mine') {
    if (viewerId === undefined) throw new ApiError('unauthenticated', 'filter=mine requires a session');
    query = query.where('posts.userId', '=', viewerId);
  }
  const sortKey = { 'posts.createdAt': instantSchema, 'posts.id': idSchema };
  return mapPage(await fetchPage(query, sortKey, 'desc', pageQuery), addMaskedAuthor);
}
