import type { Language } from '../contract/fields.ts';
import type { Carrier, Tracking } from '../contract/orders.ts';

export const carrierNames: Record<Carrier, Record<Language, string>> = {
  cj: { ko: 'CJ대한통운', en: 'CJ Logistics' },
  hanjin: { ko: '한진택배', en: 'Hanjin' },
  lotte: { ko: '롯데택배', en: 'Lotte' },
  koreaPost: { ko: '우체국택배', en: 'Korea Post' },
  logen: { ko: '로젠택배', en: 'Logen' },
  kyungdong: { ko: '경동택배', en: 'Kyungdong' },
};

const trackingUrlPrefixes: Record<Carrier, string> = {
  cj: 'https://trace.cjlogistics.com/next/tracking.html?wblNo=',
  hanjin: 'https://www.hanjin.com/kor/CMS/DeliveryMgr/WaybillResult.do?mCode=MN038&schLang=KR&wblnumText2=',
  lotte: 'https://www.lotteglogis.com/home/reservation/tracking/linkView?InvNo=',
  koreaPost: 'https://service.epost.go.kr/trace.RetrieveDomRigiTraceList.comm?sid1=',
  logen: 'https://www.ilogen.com/web/personal/trace/',
  kyungdong: 'https://kdexp.com/service/delivery/etc/delivery.do?barcode=',
};

export function getTrackingUrl({ carrier, trackingNumber }: Tracking): string {
  return trackingUrlPrefixes[carrier] + encodeURIComponent(trackingNumber);
}
