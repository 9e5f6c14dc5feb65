# MediaMTX 1.17 for live shopping: `mediamtx apps/server/mediamtx.yml`. See docs/live.md.
# An environment variable overrides any setting, as in MTX_AUTHHTTPADDRESS.

# `debug` would log stream keys.
logLevel: info

# The mall's server checks the key of every publisher. Watching is public.
authMethod: http
authHTTPAddress: http://127.0.0.1:3000/api/live-ingest/authorize
authHTTPExclude:
  - action: read
  - action: api
  - action: playback

# Only the mall's server may reach these two, since they ask for no credentials.
api: true
apiAddress: 127.0.0.1:9997
apiAllowOrigins: []
playback: true
playbackAddress: 127.0.0.1:9996
playbackAllowOrigins: []

rtmp: true
rtmpAddress: :1935

hls: true
hlsAddress: :8888
hlsAlwaysRemux: true
hlsVariant: lowLatency
hlsSegmentDuration: 1s
hlsPartDuration: 200ms

rtsp: false
webrtc: false
srt: false

pathDefaults:
  record: true
  recordFormat: fmp4
  recordPath: ./recordings/%path/%s-%f
  # The mall's server copies a recording when its stream ends.
  recordDeleteAfter: 7d

paths:
  '~^live/[0-9a-f-]{36}$':
