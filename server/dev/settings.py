from pydantic import SecretStr

from nibblecrate.config import DatabaseSettings, Settings

# Fixed, so that sessions survive a restart of the development server.
SECRET_KEY = SecretStr("signs-sessions-on-the-development-server-only")


class DevSettings(DatabaseSettings):
    database_url: str = "postgresql:///nibblecrate_dev"
    host: str = "127.0.0.1"
    port: int = 8000
    public_url: str | None = None

    def build_app_settings(self) -> Settings:
        return Settings(
            database_url=self.database_url,
            database_pool_size=self.database_pool_size,
            public_url=self.public_url or f"http://localhost:{self.port}",
            secret_key=SECRET_KEY,
        )
