from tests.support.channel import Socket

PASSWORD = "elk at first light"
GPX = b'<gpx xmlns="http://www.topografix.com/GPX/1/1"><wpt lat="35.2" lon="-111.6"/></gpx>'


def get_refusal(response):
    return response.status_code, response.json()["errorCode"]


def sign_in(client, email, password=PASSWORD):
    return client.post("/auth/login", data={"username": email, "password": password})


def find_member(snapshot, hunter):
    return next(member for member in snapshot["members"] if member["userId"] == hunter.id)


class Hunter:
    """A registered account that calls the API with its token."""

    def __init__(self, client, smtp, name):
        self.client = client
        self.smtp = smtp
        self.email = f"{name.lower()}@example.com"
        self.sockets = []
        body = {"email": self.email, "password": PASSWORD, "displayName": name}
        response = client.post("/auth/register", json=body).raise_for_status().json()
        self.id = response["user"]["id"]
        self.token = response["access_token"]

    def request(self, method, path, json=None, client=None, **options):
        headers = {"Authorization": f"Bearer {self.token}"}
        return (client or self.client).request(method, path, json=json, headers=headers, **options)

    def call(self, method, path, json=None, **options):
        """Return the JSON body of a request that must succeed."""
        response = self.request(method, path, json, **options)
        assert response.is_success, response.text
        return response.json() if response.content else None

    def confirm_email(self):
        token, _ = self.smtp.take_magic_link(self.email)
        self.token = self.call("POST", "/auth/verify", {"token": token})["access_token"]

    def create_group(self, name="Elk camp"):
        group = self.call("POST", "/groups", {"name": name})
        return group | {"path": f"/groups/{group['id']}"}

    def join_group(self, group):
        return self.request("POST", "/groups/join", {"joinCode": group["joinCode"]})

    def share_plan(self, group, name="Opening day", content=GPX):
        files = {"file": ("plan.gpx", content)}
        return self.request("POST", f"{group['path']}/plans", data={"name": name}, files=files)

    def connect(self, group=None, client=None, **options):
        socket = Socket(client or self.client, self.token, **options)
        self.sockets.append(socket)
        if group:
            assert "errorCode" not in socket.join(group)
        return socket

    def read_member(self, group, hunter):
        """Return what a fresh join shows of `hunter`."""
        return find_member(self.connect(group).snapshot, hunter)
