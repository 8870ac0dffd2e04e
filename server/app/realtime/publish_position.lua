-- Checks visibility, stores and publishes in one atomic step, so that no position can follow
-- a hide that another worker has applied.
local visibility_key, position_key = KEYS[1], KEYS[2]
local user_id, channel, frame, position = ARGV[1], ARGV[2], ARGV[3], ARGV[4]
local fix_ms, phone_ms = tonumber(ARGV[5]), tonumber(ARGV[6])

local RETENTION_MS = 24 * 60 * 60 * 1000
-- The longest time for which a stalled socket stays open, and so can delay a frame.
local MAX_FRAME_DELAY_MS = 90 * 1000

local visibility = redis.call('HGET', visibility_key, user_id)
if visibility ~= 'visible' then
  return visibility
end

local stored = redis.call('HMGET', position_key, 'fix_ms', 'phone_ms')
if stored[1] and phone_ms ~= tonumber(stored[2]) then
  local elapsed_ms = fix_ms - tonumber(stored[1])
  -- A delayed frame understates its age, but its time on the phone's clock is still earlier.
  local is_delayed = phone_ms < tonumber(stored[2]) and elapsed_ms < MAX_FRAME_DELAY_MS
  if elapsed_ms < 0 or is_delayed then
    return visibility
  end
end

redis.call('HSET', position_key, 'position', position, 'fix_ms', ARGV[5], 'phone_ms', ARGV[6])
redis.call('PEXPIREAT', position_key, fix_ms + RETENTION_MS)
if redis.call('EXISTS', position_key) == 1 then
  redis.call('PUBLISH', channel, user_id .. ' ' .. frame)
end
return visibility
