import type {WalkerClient} from '@michikusa/core/contract/walkerContract';

/** One service per domain, one method per contract route. Methods reject with `ApiError`. */
export type Api = WalkerClient;
