import {isLoopbackUrl} from './adapters/loopback';
import type {SmsGatewaySettings} from './adapters/smsGateway';
import type {SmtpSettings} from './adapters/smtpMailer';
import {
  parseEnvironment,
  serverVariablesSchema,
  type ServerVariables,
} from './environment';
import type {ServerSettings} from './src/context';

const DELIVERY_TIMEOUT_MS = 10_000;

function buildServerSettings(variables: ServerVariables): ServerSettings {
  return {
    secretKey: variables.SECRET_KEY,
    publicUrl: variables.PUBLIC_URL,
    mapTileUrl: variables.MAP_TILE_URL,
    mapTileAttribution: variables.MAP_TILE_ATTRIBUTION,
    trustedProxies: variables.TRUSTED_PROXIES,
    maxRequestsPerMinute: variables.MAX_REQUESTS_PER_MINUTE,
    maxAnonymousRequestsPerMinute: variables.MAX_ANONYMOUS_REQUESTS_PER_MINUTE,
    maxSmsPerDay: variables.MAX_SMS_PER_DAY,
    loadLimits: variables.LOAD_SHEDDING
      ? {
          maxEventLoopDelayMs: variables.MAX_EVENT_LOOP_DELAY_MS,
          maxQueuedQueries: variables.MAX_QUEUED_QUERIES,
        }
      : undefined,
  };
}

function buildSmtpSettings(variables: ServerVariables): SmtpSettings {
  return {
    url: variables.SMTP_URL,
    from: variables.MAIL_FROM,
    isTlsRequired:
      variables.SMTP_REQUIRE_TLS ?? !isLoopbackUrl(variables.SMTP_URL),
    timeoutMs: DELIVERY_TIMEOUT_MS,
  };
}

function buildSmsGatewaySettings(
  variables: ServerVariables,
): SmsGatewaySettings | null {
  if (!variables.SMS_GATEWAY_URL) {
    return null;
  }
  return {
    url: variables.SMS_GATEWAY_URL,
    headers: variables.SMS_GATEWAY_HEADERS,
    bodyFormat: variables.SMS_GATEWAY_BODY_FORMAT,
    numberFormat: variables.SMS_GATEWAY_NUMBER_FORMAT,
    recipientField: variables.SMS_GATEWAY_RECIPIENT_FIELD,
    textField: variables.SMS_GATEWAY_TEXT_FIELD,
    extraFields: variables.SMS_GATEWAY_EXTRA_FIELDS,
    timeoutMs: DELIVERY_TIMEOUT_MS,
  };
}

export function readSettings(environment: NodeJS.ProcessEnv) {
  const variables = parseEnvironment(serverVariablesSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    logLevel: variables.LOG_LEVEL,
    address: {host: variables.HOST, port: variables.PORT},
    metricsAddress:
      variables.METRICS_PORT === undefined
        ? null
        : {host: variables.METRICS_HOST, port: variables.METRICS_PORT},
    server: buildServerSettings(variables),
    smtp: buildSmtpSettings(variables),
    smsGateway: buildSmsGatewaySettings(variables),
  };
}
