from app.errors import ApiError


class GroupNotFoundError(ApiError):
    status_code = 404
    error_code = "group_not_found"
    message = "The group does not exist, or the caller is not a member."


class JoinCodeNotFoundError(ApiError):
    status_code = 404
    error_code = "join_code_not_found"
    message = "No group has this joinCode."


class LeaderRequiredError(ApiError):
    status_code = 403
    error_code = "leader_required"
    message = "The caller is not the group's leader."


class SenderOrLeaderRequiredError(ApiError):
    status_code = 403
    error_code = "sender_or_leader_required"
    message = "The caller is neither the sender nor the group's leader."


class GroupFullError(ApiError):
    status_code = 409
    error_code = "group_full"
    message = "The group has the maximum of 25 members."


class TooManyGroupsError(ApiError):
    status_code = 409
    error_code = "too_many_groups"
    message = "The caller is a member of the maximum of 20 groups."


class MemberHiddenError(ApiError):
    status_code = 409
    error_code = "member_hidden"
    message = "The caller is hidden in this group."


class StaleSequenceError(ApiError):
    status_code = 409
    error_code = "stale_sequence"
    message = "A sharing change with a higher sequence has been applied."
