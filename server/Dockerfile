FROM python:3.11-slim-bookworm AS base

FROM base AS build
WORKDIR /build
COPY requirements.lock ./
RUN python -m venv /opt/venv && /opt/venv/bin/pip install --no-cache-dir -r requirements.lock
COPY pyproject.toml ./
COPY jaras jaras
RUN /opt/venv/bin/pip install --no-cache-dir --no-deps .

FROM base
# Chromium renders invoices, and tini reaps the child processes that outlive it.
RUN apt-get update \
    && apt-get install --yes --no-install-recommends chromium tini \
    && rm -rf /var/lib/apt/lists/* \
    && useradd --uid 10001 --create-home jaras \
    && install --directory --owner jaras --group jaras /var/lib/jaras/media
COPY --from=build /opt/venv /opt/venv
WORKDIR /app
COPY alembic.ini ./
COPY migrations migrations
# Chromium's sandbox needs user namespaces, which Docker's default seccomp profile denies.
ENV PATH=/opt/venv/bin:$PATH \
    MEDIA_DIRECTORY=/var/lib/jaras/media \
    CHROMIUM_SANDBOX_ENABLED=false
USER 10001
VOLUME /var/lib/jaras/media
EXPOSE 8000
HEALTHCHECK --interval=15s --timeout=10s --start-period=30s \
    CMD ["python", "-c", "import httpx; httpx.get('http://127.0.0.1:8000/health', trust_env=False).raise_for_status()"]
ENTRYPOINT ["tini", "--"]
CMD ["uvicorn", "jaras.main:create_app", "--factory", "--host=0.0.0.0", "--port=8000", \
    "--ws-max-size=16384", "--ws-per-message-deflate=false", "--timeout-graceful-shutdown=5"]
