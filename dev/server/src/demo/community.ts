import type { ReportReason } from '@mall/core/contract/moderation';
import { setPostLiked } from '@mall/server/features/community/write-posts';
import { reportContent } from '@mall/server/features/moderation/reports';
import { requireFound } from '@mall/server/platform/api-error';
import type { Context } from '@mall/server/platform/context';
import { writeComment, writePost } from '../fixtures/community.ts';
import { findDemoProduct } from './catalog.ts';
import { rewindClock } from './orders.ts';
import { copyPicturesToPhotos } from './reviews/demo-photos.ts';

interface DemoPost {
  text: string;
  likeCount: number;
  comments?: string[];
  /** Part of the title of the product whose pictures the post shows. */
  productTitle?: string;
  reportReason?: ReportReason;
}

/** Made up, newest first. */
const DEMO_POSTS: DemoPost[] = [
  {
    text: '지난달 방송에서 산 무선청소기, 한 달 써 본 소감이에요. 가벼우니까 하루에도 몇 번씩 들게 되네요. 필터는 2주에 한 번 털어 주면 충분해요.',
    productTitle: '무선청소기',
    likeCount: 9,
    comments: [
      '물걸레 키트도 쓸 만한가요?',
      '저는 거실만 닦는데 충분했어요.',
      '다음 방송 알림 신청해 뒀어요.',
    ],
  },
  {
    text: '부모님 명절 선물로 뭐가 좋을까요? 작년에는 홍삼을 보내 드렸어요.',
    likeCount: 3,
    comments: ['저희는 과일 상자를 제일 반기시더라고요.', '선물하기로 보내면 주소를 몰라도 돼서 편해요.'],
  },
  {
    text: '에어프라이어 군고구마 요령 나눠요. 160도에서 30분, 뒤집어서 200도에서 10분이면 꿀이 흘러요.',
    productTitle: '에어프라이어',
    likeCount: 12,
    comments: ['오늘 해 봤는데 정말 달아요. 고맙습니다!'],
  },
  {
    text: '하루 10분 부업으로 월 300 보장! 궁금하신 분은 댓글 남겨 주세요.',
    likeCount: 0,
    reportReason: 'advertising',
  },
  {
    text: '수건은 섬유유연제 없이 빨아야 물을 잘 먹는대요. 한 달째 그렇게 하는데 확실히 보송보송해요.',
    likeCount: 6,
  },
  {
    text: '어제 라이브 방송을 처음 봤어요. 채팅으로 물어보니 바로 보여 주셔서 매장에 간 것 같더라고요.',
    likeCount: 4,
    comments: ['놓치면 다시보기로도 볼 수 있어요.'],
  },
];

/** The authors are the demo reviewers. */
export async function seedCommunity(context: Context): Promise<void> {
  const members = await context.db
    .selectFrom('users')
    .select('id')
    .where('email', 'like', 'reviewer%')
    .orderBy('email')
    .execute();

  for (const [
    postIndex,
    { text, likeCount, comments = [], productTitle, reportReason },
  ] of DEMO_POSTS.entries()) {
    const getMember = (offset: number) =>
      requireFound(members[(postIndex * 2 + offset) % members.length], 'Reviewer');
    const author = getMember(0);
    const ageDays = 0.1 + postIndex * 0.6;
    const picturePaths = productTitle ? (await findDemoProduct(context, productTitle)).images : [];
    const photoIds = await copyPicturesToPhotos(context, author.id, picturePaths);
    const post = await writePost(rewindClock(context, ageDays), author, text, photoIds);

    for (const [index, comment] of comments.entries()) {
      await writeComment(
        rewindClock(context, ageDays - (index + 1) * 0.02),
        getMember(index + 1),
        post.id,
        comment,
      );
    }
    for (const member of members.slice(0, likeCount)) await setPostLiked(context, member.id, post.id, true);
    if (reportReason)
      await reportContent(context, getMember(1).id, { contentId: post.id, reason: reportReason });
  }
}
